import { ISO_WEEKDAYS } from '../../functions/domain/catalog.js';
import { getSpot } from '../../functions/domain/spots.js';
import { SALMA } from './demoAccounts.js';

const OFFER_TEMPLATES = {
  taster: {
    title: 'Taster hour',
    description: 'Fly a kite on the beach and in the shallows, and find out if the sport is for you.',
    level: 'beginner',
    durationMin: 60,
    maxRiders: 3,
    policy: 'flexible',
    startTimes: ['09:00'],
  },
  group: {
    title: 'Beginner group course',
    description: 'Set-up, safety systems, kite control and your first body drags, in a small group.',
    level: 'beginner',
    durationMin: 180,
    maxRiders: 4,
    policy: 'moderate',
    startTimes: ['09:30'],
  },
  private: {
    title: 'Private lesson',
    description: 'One to one with a radio helmet, starting from wherever you are.',
    level: 'beginner',
    durationMin: 120,
    maxRiders: 1,
    policy: 'flexible',
    startTimes: ['10:00'],
    isoWeekdays: [1, 2, 3, 4, 6],
  },
  waterStart: {
    title: 'Water starts',
    description: 'Get up on the board in both directions and ride your first hundred metres.',
    level: 'intermediate',
    durationMin: 120,
    maxRiders: 2,
    policy: 'moderate',
    startTimes: ['13:00'],
  },
  upwind: {
    title: 'Upwind and transitions',
    description: 'Edge properly, hold your ground and turn without sinking.',
    level: 'intermediate',
    durationMin: 120,
    maxRiders: 2,
    policy: 'moderate',
    startTimes: ['12:30'],
    isoWeekdays: [1, 3, 5, 7],
  },
  jumps: {
    title: 'Jumps with video coaching',
    description: 'Take-off, timing and soft landings, on your own gear, with a video review afterwards.',
    level: 'advanced',
    durationMin: 90,
    maxRiders: 2,
    policy: 'strict',
    gearIncluded: false,
    startTimes: ['15:00'],
    isoWeekdays: [2, 4, 6],
  },
  foil: {
    title: 'Learn to foil',
    description: 'Short mast, light wind and a boat beside you. You need to ride upwind confidently.',
    level: 'advanced',
    durationMin: 120,
    maxRiders: 1,
    policy: 'strict',
    startTimes: ['08:00'],
    isoWeekdays: [1, 3, 6],
  },
  downwinder: {
    title: 'Guided downwinder',
    description: 'Fifteen kilometres along the reef with a guide and a support boat.',
    level: 'advanced',
    durationMin: 180,
    maxRiders: 4,
    policy: 'strict',
    gearIncluded: false,
    startTimes: ['11:00'],
    isoWeekdays: [5, 7],
  },
  safari: {
    title: 'Private full-day yacht safari to Tobia Island with coaching, lunch and film crew',
    description: 'The yacht, its crew and a team of coaches are yours from sunrise to sunset.',
    level: 'advanced',
    durationMin: 600,
    maxRiders: 20,
    policy: 'strict',
    startTimes: ['07:00'],
    isoWeekdays: [4, 6],
  },
};

const SALMA_OFFERS = [
  {
    id: 'first-flights',
    spotCode: 'dahab',
    title: 'First flights',
    description: 'Kite control, safety and body dragging in waist-deep water. Bring sunscreen; I bring the rest.',
    level: 'beginner',
    durationMin: 120,
    priceEgp: 3000,
    maxRiders: 4,
    policy: 'moderate',
    startTimes: ['08:00', '10:00', '15:00'],
  },
  { ...OFFER_TEMPLATES.waterStart, id: 'water-starts', spotCode: 'dahab', priceEgp: 3600 },
  { ...OFFER_TEMPLATES.jumps, id: 'jump-clinic', spotCode: 'el-gouna', priceEgp: 5200, isoWeekdays: [5] },
  { ...OFFER_TEMPLATES.downwinder, id: 'downwinder', spotCode: 'dahab', priceEgp: 6000, active: false, startTimes: [] },
];

const MEETING_NOTES = [
  'North beach, by the blue container',
  'At the flagpole next to the rescue boat',
  'Under the palm shelter at the launch',
];

function listOwnFields({ uid, spots, offers }) {
  if (uid === SALMA.uid) return SALMA_OFFERS;
  return Object.entries(offers).map(([templateName, priceEgp], index) => ({
    ...OFFER_TEMPLATES[templateName],
    id: `${uid}-${templateName}`,
    spotCode: spots[index % spots.length],
    priceEgp,
  }));
}

/** Returns the offers of one of DEMO_PROVIDERS, each with the `isoWeekdays` and `startTimes` of its slots. */
export function buildDemoOffers(provider) {
  return listOwnFields(provider).map((fields, index) => {
    const { lat, lng } = getSpot(fields.spotCode);
    return {
      providerId: provider.uid,
      languages: provider.languages,
      gearIncluded: true,
      meetingPoint: { lat, lng, note: MEETING_NOTES[index % MEETING_NOTES.length] },
      active: true,
      isoWeekdays: ISO_WEEKDAYS,
      ...fields,
    };
  });
}
