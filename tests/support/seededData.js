// Believable collections from a seed, for tests and benchmarks.
const ROOMS = [
  "Hall",
  "Kitchen",
  "Bedroom",
  "Attic",
  "Guest room",
  "Study",
  "Garage",
  "Café",
  "Büro",
];
const THINGS = {
  furniture: ["sofa", "desk", "étagère", "armchair", "sideboard", "bed frame", "шкаф"],
  storage: ["shelf", "box", "drawer", "basket", "wardrobe", "书架"],
  room: ["alcove", "window", "doorway", "niche", "rug space"],
  appliance: ["fridge gap", "oven", "washer", "TV", "radiator"],
  clothing: ["coat", "jeans", "child’s jumper", "suit"],
  shoes: ["boots", "slippers", "trainers"],
  other: ["mirror", "picture frame", "plant pot"],
};
const LABELS = ["Width", "Depth", "Height", "Inner width", "Clearance", "Diagonal", "Leg height"];
const FIRST_DATE = Date.UTC(2024, 0, 1);
const YEAR = 365 * 24 * 60 * 60 * 1000;

const SHOP = { latitude: 48.8567, longitude: 2.3508 };

/** A small seeded generator (Park and Miller's): `random(n)` is a whole number below n. */
function seededRandom(seed) {
  let state = (seed % 2147483646) + 1;
  return (below) => {
    state = (state * 48271) % 2147483647;
    return state % below;
  };
}

const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;

/** A backup document without photos. Every tenth item has a place within 2 km of SHOP. */
function seededBackup(itemCount, seed, rowsEach) {
  const random = seededRandom(seed);
  const pick = (list) => list[random(list.length)];
  const hex = (digits) => Array.from({ length: digits }, () => random(16).toString(16)).join("");
  const newId = () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`;
  const lists = { items: [], measurements: [], categories: [], places: [] };

  for (let index = 0; index < itemCount; index++) {
    const itemId = newId();
    const categoryId = pick(Object.keys(THINGS));
    const created = FIRST_DATE + (random(1e6) * YEAR) / 1e6;
    lists.items.push({
      id: itemId,
      name: `${pick(ROOMS)} ${pick(THINGS[categoryId])} ${1 + random(99)}`,
      categoryId,
      notes: random(3) ? "" : "Measured at the narrowest point, inside the frame.",
      photoPath: null,
      isSample: false,
      createdAt: new Date(created).toISOString(),
      updatedAt: new Date(created + (random(1e6) * YEAR) / 1e6).toISOString(),
    });
    const [unit, steps] = random(4) ? ["cm", 10] : ["in", 8];
    for (let position = 0, rows = rowsEach ?? 2 + random(5); position < rows; position++) {
      const label = LABELS[position % LABELS.length];
      const value = (steps + random(240 * steps)) / steps;
      lists.measurements.push({ id: newId(), itemId, label, value, unit, position });
    }
    if (index % 10 === 0) {
      const latitude = SHOP.latitude + (index && random(18000) / 1e6);
      lists.places.push({ itemId, ...SHOP, latitude, label: "Furniture shop", radiusMeters: 300 });
    }
  }
  return {
    format: "measure-backup",
    version: 1,
    createdAt: "2026-01-05T12:00:00.000Z",
    ...lists,
    settings: {
      unitSystem: "metric",
      sortKey: "updated",
      reminderDays: 0,
      lastBackupAt: null,
      lastReminderAt: null,
      sampleLoaded: false,
    },
    photos: [],
  };
}

/** Noise between a JPEG's start and end markers: a photo to the backup code, not to a viewer. */
function jpegShapedBytes(size, seed) {
  const random = seededRandom(seed);
  const block = Buffer.from(Array.from({ length: Math.min(size, 4099) }, () => random(255)));
  const bytes = Buffer.alloc(size, block);
  bytes.set([0xff, 0xd8, 0xff]);
  bytes.set([0xff, 0xd9], size - 2);
  return bytes;
}

module.exports = { idOf, jpegShapedBytes, seededBackup, seededRandom, SHOP };
