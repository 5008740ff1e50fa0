import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useHeaderStore, type HeaderButtons } from '../src/state/headerStore';

/** Declares a screen's header buttons whenever it is focused, so that a toast leaves them free. */
export function useHeaderButtons({ hasBackButton, actionWidth, isWide }: HeaderButtons): void {
    const navigation = useNavigation();
    useEffect(() => {
        const storeButtons = (): void =>
            useHeaderStore.setState({ hasBackButton, actionWidth, isWide });
        if (navigation.isFocused()) storeButtons();
        return navigation.addListener('focus', storeButtons);
    }, [navigation, hasBackButton, actionWidth, isWide]);
}
