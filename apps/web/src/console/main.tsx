import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { renderPage } from '../ui/render-page';
import { routes } from './routes';

renderPage(<RouterProvider router={createBrowserRouter(routes, { basename: '/console' })} />);
