import type { Language } from '@inbox/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { ConversationOverrides } from './factories';
import type { FakeApi } from './fake-api';
import { renderApp } from './render-app';

/** Longer than the distance that triggers a row's action. */
export const SWIPE_DISTANCE = 120;

export async function renderOneRow(fakeApi: FakeApi, overrides: ConversationOverrides = {}, language?: Language) {
  const { id } = fakeApi.addConversation(overrides);
  const app = await renderApp(fakeApi, { language });
  return { ...app, id, row: await screen.findByTestId('conversation-row') };
}

/** `expectedTexts` holds a part of each row's text, from top to bottom. */
export function waitForRows(...expectedTexts: string[]) {
  return waitFor(() => {
    const rows = screen.queryAllByTestId('conversation-row');
    expect(rows.length).toBe(expectedTexts.length);
    rows.forEach((row, rowIndex) => expect(row).toHaveTextContent(expectedTexts[rowIndex], { exact: false }));
  });
}

export function swipeRow(conversationId: string, translationX: number) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${conversationId}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: State.END, translationX },
    ]),
  );
}

export function pullToRefresh() {
  return act(async () => screen.getByTestId('conversation-list').props.refreshControl.props.onRefresh());
}

export function enterSearch(text: string) {
  fireEvent.changeText(screen.getByPlaceholderText('Search name, phone or message'), text);
}
