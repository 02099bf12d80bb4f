/** The inputs of shape animations in one frame. The first four are the animation drivers. */
export type ArtState = {
  /** Seconds. */
  time: number;
  /** Meters rolled or walked forwards. */
  travel: number;
  /** Meters of air that have passed. */
  wind: number;
  /** Seconds of operation at full power. */
  motor: number;
  /** 0 hides exhaust and 1 shows it at full length. */
  thrustLevel: number;
  /** 0 is closed and 1 is open. */
  eyeOpenness: number;
  /** Direction of the pupils from -1 to 1, y down. */
  gazeX: number;
  gazeY: number;
};

export const STATIC_ART_STATE: ArtState = {
  time: 0,
  travel: 0,
  wind: 0,
  motor: 0,
  thrustLevel: 0,
  eyeOpenness: 1,
  gazeX: 0.4,
  gazeY: 0,
};
