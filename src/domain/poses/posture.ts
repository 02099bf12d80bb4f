/**
 * A pose described without reference to any part, so that one animation fits every robot.
 * `computePose` maps each channel to the joints that the robot has. An omitted channel is 0.
 */
export type Posture = {
  /** Meters to the right. */
  offsetX?: number;
  /** Meters between the ground and the lowest point. */
  jumpHeight?: number;
  /** Clockwise radians of the upper body about the legs socket. */
  torsoLean?: number;
  /** Clockwise radians. */
  headTilt?: number;
  /** Radians away from the torso, at the shoulder (raise) and at the elbow (bend). */
  leftArmRaise?: number;
  leftArmBend?: number;
  rightArmRaise?: number;
  rightArmBend?: number;
  /** 1 bends the knees deeply, compresses a spring or spreads tentacles. */
  crouch?: number;
  /** 1 folds the legs on one side. */
  leftLegLift?: number;
  rightLegLift?: number;
  /** Radians upwards. */
  wingLift?: number;
  /** Clockwise radians of springy mounts and struts. */
  sway?: number;
  /** A travelling wave along each tentacle, in radians per link and in cycles. */
  waveAmplitude?: number;
  wavePhase?: number;
};

export type PostureChannel = keyof Posture;
