export const LBS_PER_TONNE = 2204.62262;
