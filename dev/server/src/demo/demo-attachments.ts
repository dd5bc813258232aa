import { createPdf, drawPerfumeBottle, type Scent } from '@inbox/simulator';
import type { AttachmentSeed } from '../seeding/seeds';

export type DemoAttachments = Record<Scent | 'invoice' | 'quotation', AttachmentSeed>;

export async function createDemoAttachments(): Promise<DemoAttachments> {
  return {
    amber: await createPhoto('amber'),
    oud: await createPhoto('oud'),
    rose: await createPhoto('rose'),
    musk: await createPhoto('musk'),
    invoice: createDocument('Invoice SA-1042.pdf', [
      'Invoice SA-1042',
      '1 x Taif Rose, 100 ml',
      'Gift wrap: free',
      'Total: SAR 420.00',
    ]),
    quotation: createDocument('عرض سعر توزيعات الزفاف.pdf', [
      'Quotation Q-218',
      '150 x Musk, 10 ml, engraved',
      'Total: SAR 5,250.00',
    ]),
  };
}

async function createPhoto(scent: Scent): Promise<AttachmentSeed> {
  return {
    kind: 'image',
    file: { bytes: await drawPerfumeBottle(scent), mime: 'image/jpeg', fileName: `${scent}.jpg` },
  };
}

function createDocument(fileName: string, lines: string[]): AttachmentSeed {
  return { kind: 'document', file: { bytes: createPdf('Oud & Amber', lines), mime: 'application/pdf', fileName } };
}
