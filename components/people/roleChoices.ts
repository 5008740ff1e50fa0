import type { Role } from '../../contract/roles';
import { ROLE_LABELS } from '../../src/utils/roleLabels';
import type { Choice } from '../ui/ChoiceList';

export const ROLE_CHOICES: Choice<Role>[] = [
    {
        value: 'staff',
        title: ROLE_LABELS.staff,
        subtitle: 'Clocks children in and releases them',
        icon: 'human-male-board',
    },
    {
        value: 'admin',
        title: ROLE_LABELS.admin,
        subtitle: 'Does what staff do, and runs the office',
        icon: 'office-building',
    },
    {
        value: 'driver',
        title: ROLE_LABELS.driver,
        subtitle: 'Drives a bus or cab route',
        icon: 'bus-school',
    },
    {
        value: 'guardian',
        title: ROLE_LABELS.guardian,
        subtitle: 'Sees and collects their linked children',
        icon: 'account-child',
    },
];

/** What a person loses with a role, by deactivation or by a change to another. */
export const ROLE_LOSS_MESSAGES: Record<Role, string> = {
    guardian:
        'They can no longer see or collect any child. Their passes, plans and fetchers end too.',
    staff: 'They leave their teams and classes.',
    admin: 'They leave the office, their teams and their classes.',
    driver: 'Their routes will need another driver.',
};
