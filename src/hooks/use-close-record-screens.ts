import { router, useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

/**
 * Returns a function that removes every route with the given `recordId` from the stack. Orders and
 * customers link to each other, so a deleted record can have more routes than the focused one.
 */
export function useCloseRecordScreens(): (recordId: string) => void {
  const navigation = useNavigation();
  return (recordId) => {
    const state = navigation.getState();
    const routes = state?.routes.filter(({ params }) => !hasRecordId(params, recordId)) ?? [];
    if (!state || routes.length === 0) router.replace('/');
    else navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  };
}

function hasRecordId(params: object | undefined, recordId: string): boolean {
  return params !== undefined && 'id' in params && params.id === recordId;
}
