import type { ReactNode } from 'react';
import TaskScreen from '../../components/layout/TaskScreen';
import MenuPanel from '../../components/overview/MenuPanel';
import { OFFICE_SECTIONS } from '../../src/navigation/menus';

export default function OfficeScreen(): ReactNode {
    return (
        <TaskScreen title="Office">
            {OFFICE_SECTIONS.map((section) => (
                <MenuPanel key={section.title} section={section} />
            ))}
        </TaskScreen>
    );
}
