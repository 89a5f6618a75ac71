import type { Walk } from "../types";

export const SOLAR_SYSTEM_WALKS: readonly Walk[] = [
  {
    id: "moon",
    title: "Meet the Moon",
    summary: "Its path, its phases and its seas",
    coverStopIndex: 2,
    stops: [
      {
        objectId: "moon",
        title: "Always on the move",
        fieldDeg: 50,
        layers: { showEcliptic: true },
        text: "Notice which stars lie near the Moon. By tomorrow it will be more than a fist’s width east of them, on its monthly lap of the sky.",
      },
      {
        objectId: "moon",
        title: "Day and night",
        fieldDeg: 1.6,
        text: "The Sun always lights half of the Moon. The phase is simply how much of that half faces us, and the bright edge points the way to the Sun.",
      },
      {
        objectId: "moon",
        title: "Seas without water",
        fieldDeg: 0.7,
        text: "The dark patches were once taken for seas. They are plains of lava that set over three billion years ago, and Apollo 11 landed on one.",
      },
      {
        objectId: "moon",
        title: "Where to look",
        fieldDeg: 0.5,
        text: "Aim binoculars where light meets dark. The Sun is low there, so craters and mountains throw long shadows. At full Moon they all look flat.",
      },
    ],
  },
  {
    id: "planets",
    title: "The five bright planets",
    summary: "Worlds you can see without a telescope",
    coverStopIndex: 4,
    hasSeparateTimes: true,
    stops: [
      {
        objectId: "mercury",
        title: "Mercury",
        fieldDeg: 40,
        layers: { showEcliptic: true },
        text: "Planets keep close to one line across the sky. Mercury is the hardest to catch: it hugs the Sun, and shows only low down at dusk or dawn.",
      },
      {
        objectId: "venus",
        title: "Venus",
        fieldDeg: 40,
        layers: { showEcliptic: true },
        text: "A dazzling light in the twilight is nearly always Venus. White cloud makes it shine, and hides ground that is hot enough to melt lead.",
      },
      {
        objectId: "mars",
        title: "Mars",
        fieldDeg: 30,
        layers: { showEcliptic: true },
        text: "That orange colour is rust, in the dust of a cold desert. Every 26 months Earth overtakes Mars, and for a few weeks it burns brightly.",
      },
      {
        objectId: "jupiter",
        title: "Jupiter",
        fieldDeg: 0.3,
        text: "Rest your binoculars on a wall, and you may see up to four moons in a row. Look again tomorrow, as Galileo did in 1610, and they will have moved.",
      },
      {
        objectId: "saturn",
        title: "Saturn",
        fieldDeg: 0.016,
        text: "To the eye it is a calm, yellowish star. Any small telescope shows the rings, countless pieces of ice, and nobody forgets their first sight of them.",
      },
    ],
  },
];
