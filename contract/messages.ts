export type MessageEvents = {
    'message:new': { threadId: string };
    'message:read': { threadId: string };
};
