import { useEffect, useEffectEvent } from 'react';

/** Gives the step a history entry at the same URL, so that a link still resumes after sign-in. */
export function useBackButton(onBack: () => void): void {
    const handleBack = useEffectEvent(onBack);
    useEffect(() => {
        // After a reload the entry is already there.
        if (!history.state?.isStep) history.pushState({ isStep: true }, '');
        const handlePopState = (): void => handleBack();
        window.addEventListener('popstate', handlePopState);
        return () => window.removeEventListener('popstate', handlePopState);
    }, []);
}
