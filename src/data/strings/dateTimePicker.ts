export const DATE_TIME_PICKER_TITLES = {
  date: '日にちをえらぶ',
  datetime: '日にちと時こくをえらぶ',
} as const;
