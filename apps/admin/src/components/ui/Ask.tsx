import { type ReactNode, createContext, use, useCallback, useState } from "react";

import { Button } from "./Button";
import { Modal, ModalFooter } from "./Modal";

export interface Question {
  title: string;
  text: string;
  yes: string;
  no: string;
}

type Ask = (question: Question) => Promise<boolean>;

const AskContext = createContext<Ask>(async () => false);

/** Asks before something that cannot be undone. */
export const useAsk = (): Ask => use(AskContext);

export function AskProvider({ children }: { children: ReactNode }): ReactNode {
  const [asked, setAsked] = useState<Question & { resolve: (yes: boolean) => void }>();
  const ask = useCallback<Ask>(
    (question) => new Promise((resolve) => setAsked({ ...question, resolve })),
    [],
  );

  function answer(yes: boolean): void {
    asked?.resolve(yes);
    setAsked(undefined);
  }

  return (
    <AskContext value={ask}>
      {children}
      {asked && (
        <Modal title={asked.title} width="narrow" onClose={() => answer(false)}>
          <p className="px-5 pb-5 text-muted">{asked.text}</p>
          <ModalFooter>
            <Button onClick={() => answer(false)}>{asked.no}</Button>
            <Button look="danger" onClick={() => answer(true)}>
              {asked.yes}
            </Button>
          </ModalFooter>
        </Modal>
      )}
    </AskContext>
  );
}
