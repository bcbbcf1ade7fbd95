import { useEffect, useEffectEvent, type ComponentType } from 'react';

import type { SvgRasterizerProps } from '../../types/services';

/** A 1×1 PNG. */
export const FAKE_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export interface FakeSvgRasterizer {
  Component: ComponentType<SvgRasterizerProps>;
  mode: 'complete' | 'error';
  requests: Pick<SvgRasterizerProps, 'svgXml' | 'width' | 'height'>[];
}

export function createFakeSvgRasterizer(): FakeSvgRasterizer {
  function SvgRasterizer({ svgXml, width, height, onComplete, onError }: SvgRasterizerProps): null {
    const rasterize = useEffectEvent(() => {
      rasterizer.requests.push({ svgXml, width, height });
      if (rasterizer.mode === 'complete') {
        onComplete(FAKE_PNG_BASE64);
      } else {
        onError(new Error(`rasterising ${width}×${height} pixels failed`));
      }
    });
    useEffect(() => {
      rasterize();
    }, []);
    return null;
  }

  const rasterizer: FakeSvgRasterizer = { Component: SvgRasterizer, mode: 'complete', requests: [] };
  return rasterizer;
}
