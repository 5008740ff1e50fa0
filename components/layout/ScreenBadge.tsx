import { createContext, useContext, type ReactNode } from 'react';
import type { ScreenDefinition, ScreenName } from '../../src/navigation/types';

/** Passed by context, because a screen that imported the route table would import itself. */
export const ScreenListContext = createContext<ScreenDefinition[]>([]);

type Props = { screen: ScreenName };

/** The count of what waits on `screen`, if it declares one. */
export default function ScreenBadge({ screen }: Props): ReactNode {
    const definition = useContext(ScreenListContext).find(({ name }) => name === screen);
    return definition?.Badge && <definition.Badge />;
}
