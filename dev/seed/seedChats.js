import { subMinutes } from 'date-fns/subMinutes';

import { deliverMessage } from '../../functions/chat/deliverMessage.js';
import { LENA, PIOTR, SALMA } from './demoAccounts.js';

/** The messages of each named booking, oldest first, as `[sender, minutes ago, text]`. */
const CHATS = {
  confirmed: [
    [LENA, 4400, 'Hi Salma! My friend Mia is joining me for this one. She has never flown a kite.'],
    [SALMA, 4380, 'Lovely, she is very welcome. What do you both weigh, roughly? I will rig the right sizes.'],
    [LENA, 4370, 'About 60 and 68 kg. Do we need wetsuits?'],
    [SALMA, 1500, 'I have long suits for you both. Just bring sunscreen, water and sunglasses with a strap.'],
    [LENA, 1480, 'Perfect, danke!'],
    [SALMA, 35, 'The forecast says 18 knots from the north. See you at the blue container!'],
  ],
  pendingMove: [[LENA, 118, 'Our boat trip was moved. Could we do this lesson a day later?']],
  scannableOtherRider: [
    [SALMA, 2900, 'Hi Piotr, please come ten minutes early so we can fit your harness.'],
    [PIOTR, 300, 'Will do. I also sell used kites, best prices in Dahab, tell all your students!'],
  ],
};

/** A message's id is `<booking name>-<index>`. */
export async function seedChats(context, bookingIds) {
  const { db, now } = context;
  for (const [bookingName, messages] of Object.entries(CHATS)) {
    const bookingId = bookingIds[bookingName];
    for (const [index, [sender, minutesAgo, text]] of messages.entries()) {
      const id = `${bookingName}-${index}`;
      const fields = { bookingId, senderId: sender.uid, text, sentAt: subMinutes(now, minutesAgo) };
      await db.doc(`messages/${id}`).create(fields);
      await deliverMessage(context, { id, ...fields });
      await db.doc(`chatThreads/${sender.uid}_${bookingId}`).update({ unreadCount: 0 });
    }
  }
}
