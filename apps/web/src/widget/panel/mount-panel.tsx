import { createRoot } from 'react-dom/client';
import { adoptStyles } from '../adopt-styles';
import { ChatConnection } from '../chat/chat-connection';
import { ChatOutbox } from '../chat/chat-outbox';
import { createChatStore } from '../chat/chat-store';
import { createVisitorApi } from '../chat/visitor-api';
import type { MountedPanel, PanelOptions } from '../widget-contract';
import { createWidgetStorage } from '../widget-storage';
import { ChatContext, type Chat } from './chat-context';
import { ChatPanel } from './chat-panel';
import { registerFonts } from './fonts';
import { panelTexts } from './panel-texts';
import panelStyles from './styles/panel.css?inline';

export function mountPanel(options: PanelOptions): MountedPanel {
  registerFonts();
  adoptStyles(options.shadowRoot, panelStyles);

  const chat = createChat(options);
  resumeChat(chat);
  window.addEventListener('online', () => resumeChat(chat));

  const root = createRoot(options.container);
  return {
    setOpen: (isOpen) =>
      root.render(
        <ChatContext value={chat}>
          <ChatPanel isOpen={isOpen} onClose={options.onClose} onUnreadCountChange={options.onUnreadCountChange} />
        </ChatContext>,
      ),
  };
}

function createChat({ serverUrl, channelId, businessName, language }: PanelOptions): Chat {
  const api = createVisitorApi(serverUrl, channelId);
  const storage = createWidgetStorage(channelId);
  const store = createChatStore(storage);
  const connection = new ChatConnection(serverUrl, api, storage, store);
  const outbox = new ChatOutbox(api, connection, store);
  return { businessName, language, texts: panelTexts[language], storage, store, connection, outbox };
}

function resumeChat({ connection, outbox }: Chat): void {
  connection.connect();
  void outbox.flushEntries();
}
