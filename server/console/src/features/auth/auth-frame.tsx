import { CircleCheck } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import bedroomUrl from '../../assets/bedroom.svg';
import logoUrl from '../../assets/logo.svg';

export function AuthFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className="grid min-h-dvh grid-cols-1 lg:grid-cols-2">
      <div className="flex flex-col p-6 md:p-8">
        <header className="flex items-center gap-2.5 text-t6 font-bold tracking-tight">
          <img src={logoUrl} alt="" className="size-8" />
          Roomtrue
        </header>
        <main className="m-auto flex w-full max-w-sm flex-col gap-4 pt-8 pb-16">{children}</main>
      </div>
      <aside className="m-3 flex flex-col items-center justify-center rounded-r6 bg-brand-tint p-12 text-center max-lg:hidden">
        <div aria-hidden className="flex w-full max-w-md flex-col items-center">
          <img src={bedroomUrl} alt="" className="aspect-4/3 w-full rounded-r6" />
          <span className="-mt-5 flex h-10 items-center gap-2 rounded-full bg-floating pr-4 pl-3 font-bold shadow-medium">
            <CircleCheck className="size-5 text-positive-icon" />
            Bedroom passed
          </span>
        </div>
        <p className="mt-10 max-w-sm text-t10 font-bold tracking-tight text-balance">
          Every room checked before guests arrive.
        </p>
      </aside>
    </div>
  );
}
