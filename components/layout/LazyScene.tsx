import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

type Props = { children: ReactNode };

/** Mounts a stack screen when it first gets the focus, so that a mere history entry runs no queries. */
export default function LazyScene({ children }: Props): ReactNode {
    const isFocused = useIsFocused();
    const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
    if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
    return hasBeenFocused && children;
}
