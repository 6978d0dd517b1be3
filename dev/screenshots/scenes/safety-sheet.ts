import { createSymbolSvg } from '@steadykin/mobile/src/features/visual-schedules/symbols';
import sharp from 'sharp';
import type { Scene, SceneTools } from '../scene';
import { createSampleChild } from './child-profiles';

function openWithSheet(path: string): (tools: SceneTools) => Promise<string> {
  return async tools => {
    const portrait = await sharp(Buffer.from(createSymbolSvg('headphones')))
      .resize(400)
      .png()
      .toBuffer();
    await tools.api.put(`/child-profiles/${await createSampleChild(tools)}/safety-sheet`, {
      fullName: 'Leonardo Rivera',
      photoDataUri: `data:image/png;base64,${portrait.toString('base64')}`,
      appearance: 'About 4 feet tall, brown hair, green ID bracelet',
      likelyLocations: 'The pond behind our building, the train bridge, the library fountain',
      medicalNeeds: 'Peanut allergy',
      contacts: [
        { name: 'Sam (mother)', phone: '(919) 555-0142' },
        { name: 'Dan (uncle)', phone: '(919) 555-0177' },
      ],
    });
    return path;
  };
}

export const scenes: Scene[] = [
  { name: 'safety-sheet-empty', user: {}, path: 'safety-sheet' },
  { name: 'safety-sheet-view', user: {}, path: openWithSheet('safety-sheet') },
  { name: 'safety-sheet-editor', user: {}, path: openWithSheet('safety-sheet/edit') },
];
