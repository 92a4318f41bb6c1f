export interface SampleEpisode {
  title: string;
  dayOffset: number;
  hue: number;
  durationSec: number;
  featured?: boolean;
  notes: string;
}

export const SAMPLE_EPISODES: SampleEpisode[] = [
  {
    title: "Behind the Gala",
    dayOffset: -2,
    hue: 15,
    durationSec: 245,
    featured: true,
    notes: `Six hundred guests, forty volunteers and one missing extension lead.

0:00 Introduction
0:35 Booking the hall
1:40 Choosing the bands
3:05 The morning after`,
  },
  {
    title: "A term abroad",
    dayOffset: -23,
    hue: 160,
    durationSec: 212,
    notes: `Paperwork, rent and what to pack, from three exchanges.

0:00 Why leave
0:45 The paperwork
1:30 Finding a room
2:40 Coming home`,
  },
  {
    title: "Exam survival kit",
    dayOffset: -30,
    hue: 215,
    durationSec: 168,
    notes: `The school nurse and two final-year students on sleep, revision and resits.

0:00 Introduction
0:30 A plan that you will keep
1:50 The night before`,
  },
  {
    title: "Meet the new board",
    dayOffset: -58,
    hue: 310,
    durationSec: 126,
    notes: "Who they are, what they promised, and where to find them on a Monday evening.",
  },
];
