export interface Email {
  senderName: string;
  to: { name: string; address: string };
  subject: string;
  text: string;
  html: string;
  /** Images that the HTML shows as `cid:<cid>`. */
  inlineImages: { cid: string; filename: string; contentType: string; content: Buffer }[];
}

export interface Mailer {
  /** Rejects unless the server accepted the message. */
  send: (email: Email) => Promise<void>;
}
