export type { SimulatedAccount } from './account';
export { registerPageRoutes, type ReceivedMail, type ServerOverview } from './control/page-routes';
export type { SimulatedCustomer } from './customer';
export { createPdf } from './media/pdf-document';
export { drawPerfumeBottle, type Scent } from './media/perfume-bottle';
export { createSampleFile } from './media/sample-files';
export type { SimulatedFile } from './schemas';
export { createSimulator, startSimulator, type Simulator } from './start-simulator';
