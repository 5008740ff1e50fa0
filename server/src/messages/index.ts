import type { Feature } from '../feature';
import { messageEventHandlers, messageRoutes } from './routes';

export const messagesFeature: Feature = {
    routes: messageRoutes,
    eventHandlers: messageEventHandlers,
};
