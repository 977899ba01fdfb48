/** In reading order. Each has its strings in `guide.json` and its scene in `GUIDE_SCENES`. */
export const TOPIC_IDS = [
  'connect',
  'power',
  'sweep',
  'locations',
  'materials',
  'find',
  'unknownTags',
  'troubleshooting',
];
