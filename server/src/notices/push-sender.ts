export interface Push {
  /** A caregiver's id, or `device-{id}`. */
  target: string;
  title: string;
  body: string;
  data: { type: string; doseId: string | null };
}

export interface PushSender {
  send(pushes: Push[]): Promise<void>;
}
