import { useState, type ReactElement } from 'react';

import type { SvgRasterizerProps } from '../../../types/services';
import type { DiagramSvg } from '../../domain/network/renderDiagramSvg';
import { useAppServices } from '../../hooks/useAppRuntime';

interface SvgRasterization {
  /** Returns a base64 PNG. Only one call may be pending. */
  rasterize(svg: DiagramSvg): Promise<string>;
  /** The invisible view that does the work. The caller renders it. */
  rasterizer: ReactElement | null;
}

export function useSvgRasterizer(): SvgRasterization {
  const { SvgRasterizer } = useAppServices();
  const [request, setRequest] = useState<SvgRasterizerProps | null>(null);

  function rasterize(svg: DiagramSvg): Promise<string> {
    return new Promise<string>((onComplete, onError) => setRequest({ ...svg, onComplete, onError })).finally(
      () => setRequest(null),
    );
  }

  return { rasterize, rasterizer: request && <SvgRasterizer {...request} /> };
}
