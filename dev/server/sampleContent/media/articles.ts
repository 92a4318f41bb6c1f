export interface SampleArticle {
  title: string;
  dayOffset: number;
  hue: number;
  featured?: boolean;
  writeBody: (imageUrl: string) => string;
}

export const SAMPLE_ARTICLES: SampleArticle[] = [
  {
    title: "Ski Day: everything you need to know",
    dayOffset: -2,
    hue: 215,
    featured: true,
    writeBody: (
      imageUrl,
    ) => `Two coaches, one mountain and a very early alarm. Whether you race slalom or have never seen snow, here is how the day works.

![The ridge above the resort at sunrise](${imageUrl})

## The day, hour by hour

| Time | What | Where |
| --- | --- | --- |
| 06:30 | Coaches leave | North car park |
| 09:00 | Passes and hire | Ticket office |
| 12:30 | Picnic | Top of the gondola |
| 17:00 | Coaches return | Lower car park |

The coaches leave **on time**. Last year, two people learnt this from the pavement.

## What to bring

- Your ticket and your student card
- Gloves, sunglasses and sun cream
- A packed lunch and a full bottle
- Dry socks for the way home

> I spent the morning falling over and the afternoon asking when we could come back.
>
> Aïcha, second year

## Never skied?

Six volunteers from the mountain club take beginners for the first two hours. Tell the coach leader on the way up; it costs nothing.`,
  },
  {
    title: "Where your membership fee goes",
    dayOffset: -9,
    hue: 265,
    writeBody: (
      imageUrl,
    ) => `Every year someone asks, and every year the answer is in a spreadsheet that nobody opens. So here it is on one page.

## Out of every ten euros

| Spent on | Amount |
| --- | ---: |
| Cheaper tickets | €4.10 |
| Grants to clubs | €2.90 |
| Hardship fund | €1.50 |
| Insurance and bank | €1.00 |
| Reserve | €0.50 |

Nobody on the board is paid. The café pays for itself, *just*.

![The integration weekend, our largest single expense](${imageUrl})

## How a club gets a grant

1. Write one page: what, when, for how many people.
2. Add a quote for anything over €100.
3. Present it for five minutes at a Monday board meeting.

> We have never refused a project for being too small.

The full accounts are put to a vote at the general assembly in April, and every member may attend.`,
  },
  {
    title: "Five cafés where you can really work",
    dayOffset: -16,
    hue: 335,
    writeBody: (
      imageUrl,
    ) => `The library is full by nine. We spent a week, and most of a grant, looking for somewhere else to sit.

## The ranking

1. **Le Téléphérique**: long tables, a socket at each seat, and nobody minds a three-hour espresso.
2. **Café des Écoles**: the closest. Avoid it from twelve to two.
3. **La Serre**: warm, green and silent.
4. **Chez Noëlle**: the best cake and the worst Wi-Fi, which may be what you need.
5. **The union café**: we are biased, but the coffee is 60 cents.

![The view from the terrace of Le Téléphérique](${imageUrl})

### House rules

- Order something every couple of hours.
- Take calls outside.
- Give up the big table at lunchtime.

---

All five are within fifteen minutes by bicycle; plan the route on [OpenStreetMap](https://www.openstreetmap.org).`,
  },
  {
    title: "How to get through exam week",
    dayOffset: -27,
    hue: 150,
    writeBody: (
      imageUrl,
    ) => `We asked thirty final-year students what they wish they had known. Almost all of them began with the same word: *sleep*.

## The week before

- Work from past papers, with the clock running.
- Explain one chapter aloud to someone from another programme.
- Check each room number. Building B has two floors called “1”.

![An hour outside counts as revision](${imageUrl})

## On the day

Read the whole paper first, and start with the question that you like best.

> A bad exam feels like the end of the world for about two days. I resat three, and I graduate in June.

## If it gets too much

The health centre keeps same-day appointments during exams. You can also write to the board in private, from **Support** in the Hub.`,
  },
];
