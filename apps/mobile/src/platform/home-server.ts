/** A phone is told its server, by the person or by an invite link. A build may name one to start with. */
export const homeServer = { url: process.env.EXPO_PUBLIC_SERVER_URL ?? '', isFixed: false };
