import { useEffect, useEffectEvent } from 'react';

import type { Size, SvgRasterizerProps } from '../../types/services';
import { createCanvasContext, loadImage } from './canvas';
import { applyFaults } from './faults';

async function rasterizeSvg(svgXml: string, size: Size): Promise<string> {
  await applyFaults('png');
  const image = await loadImage(`data:image/svg+xml,${encodeURIComponent(svgXml)}`);
  const context = createCanvasContext(size);
  context.drawImage(image, 0, 0, size.width, size.height);
  return context.canvas.toDataURL('image/png').replace('data:image/png;base64,', '');
}

export function BrowserSvgRasterizer({
  svgXml,
  width,
  height,
  onComplete,
  onError,
}: SvgRasterizerProps): null {
  const rasterize = useEffectEvent(() => rasterizeSvg(svgXml, { width, height }).then(onComplete, onError));
  useEffect(() => {
    void rasterize();
  }, []);
  return null;
}
