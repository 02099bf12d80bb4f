export const STEPS_PER_SECOND = 60;
export const TIME_STEP_S = 1 / STEPS_PER_SECOND;
