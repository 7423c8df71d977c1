export const DISCLAIMER_LINE =
  'For training only, not for real lift planning. The manufacturer’s chart always governs.';

export const DISCLAIMER_POINTS = [
  'HookReady is for education only. Its cranes, charts and tables are generic training data, not for real lift planning.',
  'The manufacturer’s chart always governs, with the crane’s manual, the law and your site’s rules.',
  'The questions are our own, not real exam items. HookReady is not affiliated with or endorsed by NCCCO.',
];
