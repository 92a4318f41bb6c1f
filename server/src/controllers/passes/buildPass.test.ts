import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { describe, expect, it } from "vitest";
import { generatePassCertificates } from "../../../../dev/server/passCertificates.ts";
import { setUpTestServer } from "../../../../test/support/apiTest.ts";
import { readPass } from "../../../../test/support/passFixtures.ts";
import { expectSignedPass } from "../../../../test/support/passSignature.ts";
import { readPassCertificates } from "../../adapters/passCertificates.ts";
import { buildPass } from "./buildPass.ts";
import type { PassContent } from "./content.ts";
import { createPassLink, PASS_LINK_TTL_SECONDS, verifyPassLink } from "./links.ts";

const CONTENT: PassContent = {
  style: "eventTicket",
  serialNumber: "serial",
  description: { en: "Ticket", fr: "Billet" },
  barcodeMessage: "token",
  expiresAt: new Date("2030-01-23T02:00:00Z"),
  primaryFields: [
    { key: "event", label: { en: "Event", fr: "Événement" }, value: 'Gala "d\'été"' },
  ],
};

const server = setUpTestServer();

describe("buildPass", () => {
  it.each(["eventTicket", "generic"] as const)(
    "writes a localised %s pass with the certificate's identifiers",
    async (style) => {
      const { pass } = readPass(await buildPass(server.context, { ...CONTENT, style }, "fr"));
      expect(pass).toMatchObject({
        passTypeIdentifier: "pass.example.school.foyer",
        teamIdentifier: "FOYERDEV01",
        description: "Billet",
        expirationDate: "2030-01-23T02:00:00.000Z",
        barcodes: [{ format: "PKBarcodeFormatQR", message: "token" }],
        [style]: { primaryFields: [{ label: "Événement", value: 'Gala "d\'été"' }] },
      });
    },
  );

  it("signs a manifest that covers every file", async () => {
    const { files } = readPass(await buildPass(server.context, CONTENT, "en"));
    expect(Object.keys(files)).toContain("icon@2x.png");
    expectSignedPass(files, server.context.passCertificates!.signerCert);
  });

  it("throws passes_unavailable without certificates", async () => {
    const context = { ...server.context, passCertificates: null };
    await expect(buildPass(context, CONTENT, "en")).rejects.toThrow("passes_unavailable");
    expect(() => createPassLink(context, "card", randomUUID(), "en")).toThrow("passes_unavailable");
  });
});

describe("verifyPassLink", () => {
  it("accepts a link for its own pass only, until the TTL", () => {
    const { context, clock } = server;
    const params = { id: randomUUID(), language: "en" } as const;
    const { url } = createPassLink(context, "ticket", params.id, params.language);
    const query = Object.fromEntries(new URL(url).searchParams);
    expect(() => verifyPassLink(context, "ticket", params, query)).not.toThrow();
    expect(() => verifyPassLink(context, "card", params, query)).toThrow("signature_invalid");
    expect(() => verifyPassLink(context, "ticket", { ...params, id: randomUUID() }, query)).toThrow(
      "signature_invalid",
    );
    clock.advanceSeconds(PASS_LINK_TTL_SECONDS);
    expect(() => verifyPassLink(context, "ticket", params, query)).toThrow("signature_expired");
  });
});

describe("readPassCertificates", () => {
  async function readChain(overrides = {}) {
    const { config, passCertificates } = server.context;
    const chain = { ...passCertificates!, ...overrides };
    const texts = {
      PASS_CERTIFICATE_FILE: chain.signerCert,
      PASS_KEY_FILE: chain.signerKey,
      PASS_WWDR_FILE: chain.wwdr,
    };
    const settings = {};
    for (const [name, text] of Object.entries(texts)) {
      settings[name] = path.join(config.MEDIA_DIRECTORY, name);
      await writeFile(settings[name], text);
    }
    return readPassCertificates({ ...config, ...settings });
  }

  it("accepts a matching chain and names the setting that does not match", async () => {
    const { signerKey, wwdr } = await generatePassCertificates();
    expect(await readChain()).toEqual(server.context.passCertificates);
    await expect(readChain({ signerKey })).rejects.toThrow("PASS_KEY_FILE is another key");
    await expect(readChain({ wwdr })).rejects.toThrow("PASS_WWDR_FILE is not its issuer");
  });
});
