import { AsyncLocalStorage } from 'node:async_hooks';

const current = new AsyncLocalStorage<{ isOpen: boolean }>();

/**
 * The embedded database has one session, so a pool query inside a transaction would wait for that transaction
 * for ever. Running the transaction's work through this makes such a query throw.
 */
export const forbiddingPoolQueries = async <T>(work: () => Promise<T> | T): Promise<T> => {
  const transaction = { isOpen: true };
  try {
    return await current.run(transaction, work);
  } finally {
    // A timer that the work started may use the pool later.
    transaction.isOpen = false;
  }
};

export const checkPoolAllowed = (): void => {
  if (current.getStore()?.isOpen) {
    throw new Error('The pool was queried inside a transaction. Use the context that the transaction gives.');
  }
};
