export interface Push {
  to: string;
  title: string;
  body: string;
  data: { kind: string; id: string };
}

export interface PushSender {
  send(pushes: Push[]): Promise<unknown>;
}
