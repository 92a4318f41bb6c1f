import { classSessionRoutes } from "@foyer/contract/classSessions";
import { getWeekday } from "@foyer/contract/core/weekdays";
import { menuDayRoutes } from "@foyer/contract/menuDays";
import type { MenuDayInput } from "@foyer/contract/menuDays";
import { getRelativeDate } from "./sampleContext.ts";
import type { SampleContext } from "./sampleContext.ts";

const FRIDAY = 5;

const TIMETABLE = [
  { weekday: 1, start: "08:30", end: "10:30", title: "Linear Algebra", room: "Lecture Hall A" },
  { weekday: 1, start: "10:45", end: "12:15", title: "Thermodynamics", room: "B204" },
  { weekday: 1, start: "14:00", end: "17:00", title: "Electronics Lab", room: "C012" },
  { weekday: 2, start: "09:00", end: "12:00", title: "Algorithms", room: "Computer Room 3" },
  { weekday: 2, start: "13:30", end: "15:00", title: "Spanish B2", room: "Language Centre" },
  { weekday: 3, start: "08:30", end: "10:30", title: "Fluid Mechanics", room: "Lecture Hall B" },
  { weekday: 3, start: "14:00", end: "17:30", title: "Team Project", room: "Fab Lab" },
  { weekday: 4, start: "09:00", end: "11:00", title: "Statistics", room: "B110" },
  { weekday: 4, start: "10:30", end: "12:00", title: "Maths Drop-in", room: "Library" },
  { weekday: 4, start: "14:00", end: "16:00", title: "Volleyball", room: "Sports Hall" },
  { weekday: 5, start: "10:00", end: "12:00", title: "Economics", room: "Lecture Hall A" },
];

const STARTERS = ["Carrot and cumin soup", "Greek salad", "Tabbouleh", "Leek tart"];
const MAIN_COURSES = [
  "Roast chicken, green beans",
  "Beef bourguignon, tagliatelle",
  "Salmon, lemon rice",
  "Lamb couscous",
  "Fish and chips",
  "Tartiflette",
];
const VEGETARIAN_COURSES = [
  "Lentil dhal (vegan)",
  "Mushroom risotto (vegetarian)",
  "Spinach lasagne (vegetarian)",
  "Chickpea tagine (vegan)",
  "Gnocchi with pesto (vegetarian)",
];
const DESSERTS = ["Apple crumble", "Chocolate mousse", "Fruit salad"];
const SANDWICHES = [
  "Ham and Comté baguette",
  "Falafel wrap (vegan)",
  "Tomato and mozzarella panini",
];

function createMenus(date: string, dayOffset: number): MenuDayInput[] {
  const selectDishes = (courses: string[][], rotation = 0): string[] =>
    courses.flatMap((dishes) => dishes.at((dayOffset + rotation) % dishes.length) ?? []);
  return [
    {
      date,
      venue: "Campus Restaurant",
      lunch: selectDishes([STARTERS, MAIN_COURSES, VEGETARIAN_COURSES, DESSERTS]),
      dinner: getWeekday(date) === FRIDAY ? [] : selectDishes([VEGETARIAN_COURSES, DESSERTS], 2),
    },
    { date, venue: "Library Café", lunch: selectDishes([SANDWICHES, DESSERTS], 1) },
  ];
}

export async function loadSampleCalendar(sample: SampleContext): Promise<void> {
  const { context, student, member, editor, staff, admin } = sample;
  for (let dayOffset = -7; dayOffset <= 21; dayOffset += 1) {
    const date = getRelativeDate(context, dayOffset);
    if (getWeekday(date) > FRIDAY) continue;
    for (const body of createMenus(date, dayOffset))
      await staff.callRoute(menuDayRoutes.create, { body });
  }

  const term = {
    repeatFrom: getRelativeDate(context, -28),
    repeatUntil: getRelativeDate(context, 84),
  };
  for (const user of [student, member, editor, staff, admin]) {
    for (const weeklyClass of TIMETABLE) {
      await user.callRoute(classSessionRoutes.create, { body: { ...weeklyClass, ...term } });
    }
  }
}
