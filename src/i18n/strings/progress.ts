export const progress = {
  keepOpen: {
    en: 'Keep Kadebook open until this is done.',
    si: 'මෙය අවසන් වන තුරු Kadebook විවෘතව තබන්න.',
    ta: 'இது முடியும்வரை Kadebook\u00a0ஐத் திறந்தே வையுங்கள்.',
  },
};
