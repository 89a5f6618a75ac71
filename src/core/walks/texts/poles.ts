import type { Walk } from "../types";

export const POLE_WALKS: readonly Walk[] = [
  {
    id: "finding_north",
    title: "Finding north",
    summary: "From the Plough to the Pole Star",
    coverStopIndex: 2,
    stops: [
      {
        objectId: "ast-big-dipper",
        title: "The Plough",
        fieldDeg: 34,
        text: "Start with seven stars shaped like a saucepan, also called the Big Dipper. It wheels round as the night goes on, so expect it any way up.",
      },
      {
        objectId: "hip54061",
        title: "The Pointers",
        fieldDeg: 26,
        guideFromId: "hip53910",
        text: "Find the side of the pan farthest from the handle. Its two stars, Merak and Dubhe, make an arrow that points out of the open top.",
      },
      {
        objectId: "hip11767",
        title: "Polaris",
        fieldDeg: 70,
        guideFromId: "hip54061",
        text: "Follow the arrow for five times its length, to a modest star by itself. The whole sky turns round it. Face it, and you are facing north.",
      },
      {
        objectId: "con-umi",
        title: "The Little Bear",
        fieldDeg: 30,
        layers: { showArtwork: true },
        text: "Polaris is the tip of the Little Bear’s tail. Its height is your latitude: count about ten degrees for each fist held at arm’s length.",
      },
      {
        objectId: "con-cas",
        title: "Cassiopeia",
        fieldDeg: 62,
        guideFromId: "hip11767",
        text: "When the Plough is lost behind trees, this W is high on the other side of the pole. Polaris lies about halfway between the two.",
      },
    ],
  },
  {
    id: "finding_south",
    title: "Finding south",
    summary: "Steer by the Southern Cross",
    coverStopIndex: 1,
    stops: [
      {
        objectId: "hip68702",
        title: "The Pointers",
        fieldDeg: 34,
        guideFromId: "hip71683",
        text: "Start with two brilliant stars side by side in the Milky Way. A line from the brighter through the fainter, Hadar, leads to the Southern Cross.",
      },
      {
        objectId: "con-cru",
        title: "The Southern Cross",
        fieldDeg: 18,
        text: "The smallest of all the constellations hides behind four fingers at arm’s length. Orange Gacrux is its head, and bright Acrux its foot.",
      },
      {
        objectId: "point-0000000s900000",
        title: "The south pole of the sky",
        fieldDeg: 70,
        guideFromId: "hip61084",
        layers: { eqGrid: true },
        text: "Go from head to foot, and on for four and a half lengths. The sky turns round this empty spot. Drop straight to the horizon, and that is south.",
      },
      {
        objectId: "hip7588",
        title: "Achernar",
        fieldDeg: 60,
        guideFromId: "point-0000000s900000",
        text: "To check, carry on to this bright, lonely star. Point one hand at it and one at the Cross, then clap: your hands meet close to the pole.",
      },
    ],
  },
  {
    id: "southern_jewels",
    title: "Jewels of the south",
    summary: "The finest stretch of the Milky Way",
    coverStopIndex: 4,
    stops: [
      {
        objectId: "hip71683",
        title: "Alpha Centauri",
        fieldDeg: 36,
        text: "The brighter Pointer, also called Rigil Kentaurus, is the star system next door. Even so, its light takes more than four years to get here.",
      },
      {
        objectId: "ngc4755",
        title: "The Jewel Box",
        fieldDeg: 0.35,
        text: "A fuzzy star beside the Southern Cross opens up in a telescope. Look for a single orange gem among the blue and white.",
      },
      {
        objectId: "coalsack",
        title: "The Coalsack",
        fieldDeg: 26,
        text: "This hole in the Milky Way is really a cloud of dust in front of it. Many Aboriginal Australians know it as the head of a great dark emu.",
      },
      {
        objectId: "ngc5139",
        title: "Omega Centauri",
        fieldDeg: 1,
        text: "North of the Cross is a star that will not come into focus. It is about ten million stars, packed into the greatest ball of them in our galaxy.",
      },
      {
        objectId: "ngc3372",
        title: "The Carina Nebula",
        fieldDeg: 2.4,
        text: "This cloud is larger and brighter than Orion’s. In the 1840s a star inside it erupted, and for a while outshone every star of the night but Sirius.",
      },
    ],
  },
  {
    id: "magellanic_clouds",
    title: "The Magellanic Clouds",
    summary: "Two galaxies that travel with ours",
    coverStopIndex: 1,
    stops: [
      {
        objectId: "hip30438",
        title: "Canopus",
        fieldDeg: 50,
        text: "Begin at the second brightest star of the night. With no Moon about, look south of it for two small clouds that the wind never moves.",
      },
      {
        objectId: "lmc",
        title: "The Large Cloud",
        fieldDeg: 9,
        text: "It looks like a scrap torn from the Milky Way, but it is another galaxy, 160,000 light years off. Southern peoples knew it long before Magellan.",
      },
      {
        objectId: "ngc2070",
        title: "The Tarantula Nebula",
        fieldDeg: 0.7,
        text: "The bright speck at one end is an enormous nursery of stars. If it were as near as the Orion Nebula, it would cast shadows at night.",
      },
      {
        objectId: "smc",
        title: "The Small Cloud",
        fieldDeg: 22,
        guideFromId: "lmc",
        text: "In 1912 Henrietta Leavitt showed that its pulsing stars beat more slowly the brighter they are. Her rule became our tape measure for the universe.",
      },
      {
        objectId: "ngc104",
        title: "47 Tucanae",
        fieldDeg: 6,
        text: "The fuzzy star beside the Small Cloud belongs to our own galaxy. It is a ball of ancient stars, more than twice as old as the Sun.",
      },
    ],
  },
];
