import { useMessageEvents } from '../../hooks/use-message-events';
import { useNotificationDelivery } from '../../hooks/use-notification-delivery';
import { useNotificationTaps } from '../../hooks/use-notification-taps';

export default function CommunicationEffect(): null {
    useNotificationDelivery();
    useNotificationTaps();
    useMessageEvents();
    return null;
}
