import { generateKeyPairSync, sign, X509Certificate, type KeyObject } from 'node:crypto';
import type { PurchaseReceipt } from '@ironweek/core/accounts/premium';
import { SignJWT } from 'jose';
import { KJUR } from 'jsrsasign';

// Apple's library requires these marker extensions on the intermediate and leaf certificates.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

interface Identity {
  name: string;
  privateKey: KeyObject;
  certificate: Buffer;
}

function generateIdentity(name: string, issuer?: Identity, markerOid?: string): Identity {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '21990101000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }).toString(),
    ext: [
      { extname: 'basicConstraints', cA: markerOid !== LEAF_OID },
      ...(markerOid ? [{ extname: markerOid, extn: '0500' }] : []),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: (issuer?.privateKey ?? privateKey).export({ type: 'pkcs8', format: 'pem' }).toString(),
  });
  return { name, privateKey, certificate: new X509Certificate(certificate.getPEM()).raw };
}

/** Signs transactions in the App Store's format, under a newly generated certificate chain. */
export function createAppStoreSigner() {
  const root = generateIdentity('Test Root');
  const intermediate = generateIdentity('Test Intermediate', root, INTERMEDIATE_OID);
  const leaf = generateIdentity('Test Leaf', intermediate, LEAF_OID);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    rootCertificate: root.certificate,
    async signReceipt(transaction: Record<string, unknown>): Promise<PurchaseReceipt> {
      const signedTransaction = await new SignJWT(transaction)
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey);
      return { store: 'app_store', signedTransaction };
    },
  };
}

/** Signs purchases in Google Play's format, with a newly generated key. */
export function createGooglePlaySigner() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    publicKey: publicKey.export({ type: 'spki', format: 'der' }).toString('base64'),
    signReceipt(purchase: object) {
      const purchaseData = JSON.stringify(purchase);
      const signature = sign('sha1', Buffer.from(purchaseData), privateKey).toString('base64');
      return { store: 'google_play', purchaseData, signature } satisfies PurchaseReceipt;
    },
  };
}
