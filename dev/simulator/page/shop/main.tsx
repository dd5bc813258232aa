import '@fontsource-variable/inter/index.css';
import '@fontsource/ibm-plex-sans-arabic/arabic-400.css';
import '@fontsource/ibm-plex-sans-arabic/arabic-600.css';
import './shop.css';
import { ofetch } from 'ofetch';
import { createRoot } from 'react-dom/client';
import type { ServerOverview } from '../../src/control/page-routes';
import { ShopPage } from './shop-page';

const language = new URLSearchParams(location.search).get('lang') === 'ar' ? 'ar' : 'en';
document.documentElement.lang = language;
document.documentElement.dir = language === 'ar' ? 'rtl' : 'ltr';
createRoot(document.body.appendChild(document.createElement('div'))).render(<ShopPage language={language} />);

// Unlike `innerHTML`, a contextual fragment runs the script that it contains.
const { embedSnippet } = await ofetch<ServerOverview>('/control/server');
document.body.append(document.createRange().createContextualFragment(embedSnippet ?? ''));
