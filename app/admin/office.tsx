import type { ReactNode } from 'react';
import PanelGrid from '../../components/layout/PanelGrid';
import TaskScreen from '../../components/layout/TaskScreen';
import MenuPanel from '../../components/overview/MenuPanel';
import { OFFICE_SECTIONS } from '../../src/navigation/menus';

export default function OfficeScreen(): ReactNode {
    return (
        <TaskScreen title="Office" isWide>
            <PanelGrid minColumnWidth={400}>
                {OFFICE_SECTIONS.map((section) => (
                    <MenuPanel key={section.title} section={section} />
                ))}
            </PanelGrid>
        </TaskScreen>
    );
}
