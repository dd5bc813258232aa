export type { SimulatedAccount } from './account';
export type { SimulatedCustomer } from './customer';
export { createPdf } from './media/pdf-document';
export { drawPerfumeBottle } from './media/perfume-bottle';
export { createSampleFile, readSampleAsset } from './media/sample-files';
export type { TemplateDefinition } from './providers/whatsapp/templates';
export type { SimulatedFile } from './schemas';
export { startSimulator, type Simulator } from './start-simulator';
