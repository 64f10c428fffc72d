import { subDays } from 'date-fns/subDays';

import { MAX_REVIEW_LENGTH } from '../../functions/domain/limits.js';
import { getFirstName } from '../../functions/domain/normalization.js';
import { OTHER_RIDERS } from './demoAccounts.js';

const REVIEWS = [
  {
    stars: 5,
    text: 'Calm, clear and always one step ahead. I was riding by the third day.',
    reply: 'Thank you! Come back soon and we will work on going upwind.',
  },
  { stars: 5, text: 'Sehr geduldig und alles super erklärt. Ich habe mich jederzeit sicher gefühlt.' },
  { stars: 5, text: 'The radio helmet makes such a difference. Every run came with one useful tip.' },
  { stars: 4, text: 'Good lesson and nearly new gear. The launch was a little crowded around noon.' },
  { stars: 5, text: 'شرح واضح وصبر كبير. أحلى تجربة في الإجازة.' },
  { stars: 5, text: 'The wind dropped, so we moved to the next morning without any fuss.' },
  { stars: 5, text: '' },
  { stars: 5, text: 'Des conseils précis et beaucoup de bonne humeur. Je reviendrai.' },
  {
    stars: 3,
    text: 'Good teaching, but we started twenty minutes late.',
    reply: 'Sorry about the wait: the rescue boat was out. Your next session gets the time back.',
  },
  { stars: 5, text: 'Fixed in one hour what I had been doing wrong for two seasons.' },
  { stars: 5, text: 'Świetna lekcja, wszystko jasno wytłumaczone. Polecam!' },
  { stars: 4, text: 'The price was exactly what the app said, and the meeting point was easy to find.' },
  { stars: 5, text: 'My daughter is thirteen and did not want to come out of the water.' },
];

const LONGEST_REVIEW = {
  stars: 4,
  text: 'We sailed at sunrise, rode three lagoons before lunch and came home with more footage than we can watch. '
    .repeat(10)
    .slice(0, MAX_REVIEW_LENGTH),
};

/** Returns the past reviews of the provider at `providerIndex` of DEMO_PROVIDERS. Their bookings are not seeded. */
export function buildDemoReviews({ uid, reviewCount }, { providerIndex, now }) {
  return Array.from({ length: reviewCount }, (_, reviewIndex) => {
    const index = providerIndex + reviewIndex;
    const rider = OTHER_RIDERS[index % OTHER_RIDERS.length];
    const id = `${uid}-review-${reviewIndex}`;
    return {
      id,
      bookingId: id,
      providerId: uid,
      riderId: rider.uid,
      riderFirstName: getFirstName(rider.name),
      reply: null,
      ...(uid === 'worst-case' ? LONGEST_REVIEW : REVIEWS[index % REVIEWS.length]),
      createdAt: subDays(now, 10 + reviewIndex * 6),
    };
  });
}
