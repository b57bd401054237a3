import {createContext, type ReactNode} from 'react';

/** Renders `content` in the host under `id`, or removes it when `content` is null. */
export type SetPortalContent = (id: string, content: ReactNode) => void;

export const PortalContext = createContext<SetPortalContent | null>(null);
