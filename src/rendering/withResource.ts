interface Disposable {
  dispose(): void;
}

/** Hands `resource` to `callback`, then releases this reference to it. */
export function withResource<Resource extends Disposable, Result>(
  resource: Resource,
  callback: (resource: Resource) => Result,
): Result {
  try {
    return callback(resource);
  } finally {
    resource.dispose();
  }
}
