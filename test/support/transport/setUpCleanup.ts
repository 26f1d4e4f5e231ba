type Resource = { stop(): unknown } | { close(): unknown };

/** Returns a function that registers a resource to be released after the current test. */
export function setUpCleanup() {
  const resources: Resource[] = [];
  afterEach(async () => {
    for (const resource of resources.splice(0).reverse()) {
      await ('stop' in resource ? resource.stop() : resource.close());
    }
  });
  return <Value extends Resource>(resource: Value): Value => {
    resources.push(resource);
    return resource;
  };
}
