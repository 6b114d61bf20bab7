/** Users are named by the part of their email before the `@`. */
export interface DemoPost {
  author: string;
  ageMin: number;
  text: string;
  /** `record` is the author's latest session that beat a heaviest weight, `workout` the latest without a record. */
  attachment?: 'record' | 'workout' | 'photo';
  comments?: [author: string, text: string][];
}

export const demoPosts: DemoPost[] = [
  {
    author: 'priya',
    ageMin: 25,
    text: 'Five months of work for this one.',
    attachment: 'record',
    comments: [
      ['tomasz', 'Huge. What did your last block look like?'],
      ['priya', 'Lots of paused triples, and finally sleeping eight hours.'],
      ['amara', 'Told you it was there!'],
      ['jonas', 'That lockout looked easy!'],
    ],
  },
  { author: 'marcus', ageMin: 130, text: 'Short and heavy before the late shift.', attachment: 'workout' },
  {
    author: 'tomasz',
    ageMin: 310,
    text: 'The garage platform is finished. No more queuing for the rack.',
    attachment: 'photo',
    comments: [['kenji', 'What time should we all come over?']],
  },
  {
    author: 'trainee',
    ageMin: 540,
    text: "Six months in, and I haven't wanted to skip a week yet.",
    attachment: 'record',
    comments: [
      ['coach', 'Consistency is paying off. Keep the same pace next block.'],
      ['priya', 'Look at you go!'],
    ],
  },
  {
    author: 'sofia',
    ageMin: 1260,
    text: 'Walked into the free weights area on my own for the first time. Nobody stared. Who knew?',
    comments: [['hannah', "That's the hardest rep of all. Well done!"]],
  },
  {
    author: 'coach',
    ageMin: 1700,
    text: 'A reminder for this week: a warm-up set should look exactly like your top set. Same setup, same brace, same speed.',
  },
  { author: 'amara', ageMin: 2100, text: 'Small plates add up.', attachment: 'record' },
  { author: 'kenji', ageMin: 2900, text: 'No gym, no problem. Living room session done.', attachment: 'workout' },
  {
    author: 'jonas',
    ageMin: 4400,
    text: 'Deload week. How does everyone cope with lifting half of what they want to?',
    comments: [['marcus', 'Long walks and complaining.']],
  },
  { author: 'hannah', ageMin: 5900, text: 'Two workouts a week for six weeks. It counts!', attachment: 'workout' },
];
