export const onboarding = {
  welcome: {
    headline: 'Get stronger, week by week',
    logging: 'Log a set in one tap, even offline',
    planning: 'Follow a plan that fits your equipment',
    records: 'See every record as you set it',
    getStarted: 'Get started',
    haveAccount: 'I already have an account',
  },
  disclaimer: {
    title: 'Before you start',
    subtitle: 'Your health comes before any record.',
    summary:
      "Ironweek doesn't replace professional medical advice. See a health professional before you start exercising.",
    advice: {
      title: 'This is not medical advice',
      message: "Ironweek doesn't replace professional medical advice, diagnosis or treatment.",
    },
    professional: {
      title: 'See a health professional first',
      message: 'Do so before you start exercising, above all if you are injured, pregnant or have a medical condition.',
    },
    pain: {
      title: 'Stop if something feels wrong',
      message: 'Pain, dizziness or shortness of breath means stop and get help.',
    },
    accept: 'I understand',
  },
  credentials: { name: 'Name', email: 'Email', password: 'Password' },
  signUp: {
    title: 'Create your account',
    subtitle: 'Your training, backed up and on any phone.',
    passwordHint: 'At least {{minimum}} characters',
    submit: 'Create account',

    signInInstead: 'Sign in instead',
  },
  signIn: {
    title: 'Welcome back',
    subtitle: 'Sign in to pick up where you left off.',
    expired: 'Please sign in again. Everything you logged is still here.',
    submit: 'Sign in',
  },
  progress: 'Step {{step}} of {{total}}',
  goal: {
    label: 'Goal',
    title: "What's your main goal?",
    subtitle: 'Your answers shape your first plan. You can change them in Profile.',
    descriptions: {
      strength: 'Lift more on the big lifts',
      hypertrophy: 'Add size with more volume',
      fat_loss: 'Lean out and keep your muscle',
      general: 'Feel good and move well',
    },
  },
  level: {
    label: 'Level',
    title: "What's your level?",
    subtitle: 'This sets your exercises, sets and reps.',
    descriptions: {
      beginner: 'New, or back after a long break',
      intermediate: 'One to three steady years',
      advanced: 'More than three years',
    },
  },
  equipment: {
    label: 'Equipment',
    presetsLabel: 'Where you train',
    title: 'What do you train with?',
    subtitle: "We'll only suggest exercises you can do.",
    presets: {
      gym: { title: 'Full gym', description: 'Barbells, cables and machines' },
      home: { title: 'Home gym', description: 'Dumbbells, bench, bands and a pull-up bar' },
      bodyweight: { title: 'Bodyweight only', description: 'No equipment needed' },
    },
    customize: 'Pick my equipment',
  },
  units: { label: 'Weight unit', option: '{{name}} ({{symbol}})' },
  days: {
    label: 'Training days per week',
    title: 'How many days a week?',
    subtitle: 'Not sure? Three is a great start.',
    option_one: '{{count}} day',
    option_other: '{{count}} days',
  },
  startupFailed: {
    title: "Couldn't open your data",
    message: 'Nothing was deleted. Check that your phone has free space, then try again.',
  },
} as const;
