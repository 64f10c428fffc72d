import { CAMILLE, LENA, SALMA } from './demoAccounts.js';

/** Opens one report of each target type and returns their ids by type. */
export async function seedReports(context, bookingIds) {
  const reports = [
    {
      reporter: LENA,
      targetType: 'booking',
      targetId: bookingIds.noShow,
      category: 'wrong_no_show',
      details: 'I took this lesson, but my phone was in the locker and we forgot to scan the code.',
    },
    {
      reporter: CAMILLE,
      targetType: 'provider',
      targetId: 'sandbank-school',
      category: 'false_information',
      details: 'The profile says four students at most, but I counted nine on the water.',
    },
    {
      reporter: SALMA,
      targetType: 'review',
      targetId: 'pro-review-8',
      category: 'false_information',
      details: 'We started five minutes late, not twenty.',
    },
    { reporter: SALMA, targetType: 'message', targetId: 'scannableOtherRider-1', category: 'spam' },
  ];

  const reportIds = {};
  for (const [index, { reporter, ...report }] of reports.entries()) {
    context.setHoursAgo(reports.length - index);
    const { reportId } = await context.callFunction('createReport', reporter, report);
    reportIds[report.targetType] = reportId;
  }
  return reportIds;
}
