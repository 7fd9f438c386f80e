import sharp from 'sharp';
import { MESSAGES } from '../../rules/messages.js';
import { invalidField, Refusal } from '../core/errors.js';

const MAX_PIXELS = 50_000_000;

// Only these three decoders ever see an upload: no SVG, TIFF or other format.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// Each upload is seen once, so a cache would only hold memory.
sharp.cache(false);

/** An upright JPEG of at most `longestSide` pixels. Location and all other metadata are dropped. */
export async function reencode(upload, longestSide) {
  try {
    return await sharp(upload, { autoOrient: true, limitInputPixels: MAX_PIXELS, failOn: 'error' })
      .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
  } catch (error) {
    if (!error.message.includes('pixel limit')) throw invalidField('file', MESSAGES.notAnImage);
    throw new Refusal('too_large', `That photo has more than ${MAX_PIXELS / 1e6} megapixels.`);
  }
}
