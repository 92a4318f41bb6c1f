export interface MagazineStory {
  section: string;
  title: string;
  quote: string;
  columns: [string, string];
}

export const MAGAZINE_STORIES: MagazineStory[] = [
  {
    section: "CAMPUS",
    title: "The library after dark",
    quote: "“At midnight, everyone is in the same year.”",
    columns: [
      "Since November the library has stayed open until one in the morning, and a second campus has grown inside it. The second floor belongs to the architects and their cardboard. The basement is for people who need silence. By the radiators, somebody is always asleep.",
      "The late hours began as a petition with 640 signatures. Six students now work the desk in turns, and the head count at closing time has never been below forty. The trial ends in March, when the school will decide whether the lights stay on.",
    ],
  },
  {
    section: "OUTDOORS",
    title: "Three summits by train",
    quote: "“You can be above the clouds and home for dinner.”",
    columns: [
      "The 7:12 leaves from platform C and is in the valley by half past eight. From there, the mountain club has mapped three walks that need no car, no rope and no experience: two hours to the chapel, four to the lake, six to the ridge.",
      "Boots, poles and rain jackets can be borrowed from the union office against a student card. Bring water, tell someone where you are going, and turn round at two o'clock wherever you are. The last train back does not wait.",
    ],
  },
  {
    section: "FOOD",
    title: "Dinner for four, six euros",
    quote: "“One pan, because there is only one pan.”",
    columns: [
      "Soften two onions in oil with a spoonful of curry powder. Add a mug of red lentils, a tin of tomatoes and three mugs of water. Leave it for twenty minutes, stirring whenever you lose your place in your lecture notes.",
      "Finish with salt, half a lemon and whatever greens came in Thursday's vegetable basket. It is better on the second day and it freezes well. The fourth floor of the north residence has eaten it every Monday since September.",
    ],
  },
  {
    section: "MUSIC",
    title: "A big band in a small room",
    quote: "“The trombones have to stand in the corridor.”",
    columns: [
      "Nineteen musicians rehearse every Tuesday in a room that was built for a photocopier. The band started four years ago with a poster that said only: do you still have your saxophone? Eleven people did.",
      "Half of them had not played since secondary school. This winter they open the gala with a forty-minute set and two arrangements of their own. They are still looking for a baritone sax, and for a larger room.",
    ],
  },
  {
    section: "PEOPLE",
    title: "The bicycle doctors",
    quote: "“We never repair it for you. We hand you the spanner.”",
    columns: [
      "Behind Building C, a shipping container holds two work stands, a wall of tools and the remains of sixty abandoned bicycles. On Wednesday afternoons the doors open and a queue of flat tyres forms outside.",
      "Last year the workshop put 212 bicycles back on the road. Parts are sold at cost and the advice is free. In June, those who graduate leave their bicycles here, and in September the first-years ride them away.",
    ],
  },
];
