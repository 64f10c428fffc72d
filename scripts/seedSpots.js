import { writeSpots } from '../functions/listings/writeSpots.js';
import { runAdminCommand } from './runAdminCommand.js';

await runAdminCommand({ usage: 'node scripts/seedSpots.js --project <id>', argumentCount: 0 }, async (dependencies) => {
  const spotCount = await writeSpots(dependencies);
  return `Wrote ${spotCount} spots.`;
});
