/** Compares generated signatures with handwritten ones as text, ignoring whitespace. */

const KOTLIN_TYPES: Record<string, string> = {
  boolean: "Boolean",
  double: "Double",
};

function removeWhitespace(text: string): string {
  return text.replace(/\s+/g, "");
}

function toKotlinType(javaType: string): string {
  return KOTLIN_TYPES[javaType] ?? javaType;
}

function toKotlinSignature([, returnType, name, parameters]: string[]): string {
  const kotlinParameters = [...parameters.matchAll(/(\w+) (\w+)/g)].map(
    ([, type, parameter]) => `${parameter}: ${toKotlinType(type)}`,
  );
  const suffix = returnType === "void" ? "" : `: ${toKotlinType(returnType)}`;
  return `override fun ${name}(${kotlinParameters.join(", ")})${suffix}`;
}

/** `javaSpec` is the source of one generated class. */
export function findKotlinMismatches(
  javaSpec: string,
  kotlinSources: string[],
): string[] {
  const specName = /abstract class (\w+)/.exec(javaSpec)?.[1];
  const sources = kotlinSources.map((source) =>
    removeWhitespace(source).replaceAll(",)", ")"),
  );
  const implementation = sources.find((source) =>
    source.includes(`:${specName}(`),
  );
  if (!implementation) {
    return [`No Kotlin class extends ${specName}.`];
  }
  const problems = [
    ...javaSpec.matchAll(/public abstract (\w+) (\w+)\((.*?)\);/g),
  ]
    .map(toKotlinSignature)
    .filter(
      (signature) => !implementation.includes(removeWhitespace(signature)),
    )
    .map((signature) => `The Kotlin ${specName} lacks "${signature}".`);
  if (!sources.some((source) => source.includes(`${specName}.NAME`))) {
    problems.push(`No React package registers ${specName}.NAME.`);
  }
  return problems;
}

/** `header` is the generated header that declares one protocol per module. */
export function findObjectiveCMismatches(
  header: string,
  objectiveCSources: string[],
): string[] {
  return [...header.matchAll(/@protocol (\w+Spec) <.*?>(.*?)@end/gs)].flatMap(
    ([, specName, body]) => {
      const conformance = new RegExp(`@interface[^@]*[<, ]${specName}[,>]`);
      const implementation = objectiveCSources.find((source) =>
        conformance.test(source),
      );
      if (!implementation) {
        return [`No Objective-C++ class conforms to ${specName}.`];
      }
      return [...body.matchAll(/^- [^;]+/gm)]
        .map(([signature]) => signature.replace(/\s+/g, " "))
        .filter(
          (signature) =>
            !removeWhitespace(implementation).includes(
              `${removeWhitespace(signature)}{`,
            ),
        )
        .map(
          (signature) => `The Objective-C++ ${specName} lacks "${signature}".`,
        );
    },
  );
}
