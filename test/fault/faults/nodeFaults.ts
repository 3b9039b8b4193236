import { readdir } from 'node:fs/promises';
import { getPendingDirectory } from '@watchlamp/server/attachments/storage';
import type { ProxyConnection, ProxyMode } from '../../support/tcpProxy';
import type { NodeProcess } from '../cluster/nodeProcess';
import { skewClock, TRIGGER_TIMEOUT_MS, type Fault, type FaultContext } from './fault';

const REBALANCED_FRACTION = 0.3;
const UPLOAD_ID_PATTERN = /name="id"\r\n\r\n([0-9a-f-]{36})/;

/** Some phones then reconnect, so that later faults find clients on the new node too. */
async function replaceNode({ cluster, officers, random }: FaultContext, node: NodeProcess) {
  await cluster.replaceNode(node);
  for (const officer of officers) {
    if (officer.faultState.isFaultActive || random.drawFraction() > REBALANCED_FRACTION) continue;
    officer.proxy.destroyConnections();
  }
}

async function interruptDatabase(context: FaultContext, node: NodeProcess, mode: ProxyMode) {
  await node.sendCommand('setDatabaseMode', mode);
  await context.run.sleep(context.durationMs);
  await node.sendCommand('setDatabaseMode', 'open');
}

/** Stalls an upload partway, and kills its node once that has begun to store the file. */
async function killNodeMidUpload(context: FaultContext) {
  const { run, cluster, officers, random } = context;
  const officer = random.drawItem(officers.filter((other) => other.isAvailableForFault()));
  if (!officer) return false;

  let upload: { id: string; connection: ProxyConnection } | undefined;
  const unsubscribe = officer.proxy.subscribeToRequests((chunk, connection) => {
    const id = UPLOAD_ID_PATTERN.exec(chunk.toString('latin1'))?.[1];
    if (id) upload ??= { id, connection };
    if (connection === upload?.connection && chunk.includes('%PDF')) connection.client.pause();
  });
  async function isUploadPending() {
    const names = await readdir(getPendingDirectory(cluster.attachmentsDirectory)).catch(() => []);
    return names.some((name) => upload && name.startsWith(upload.id));
  }

  officer.faultState.isFaultActive = true;
  await context.performOperation(officer, 'upload');
  const isPending = await run.waitUntil(isUploadPending, TRIGGER_TIMEOUT_MS);
  const port = isPending ? upload?.connection.upstream.remotePort : undefined;
  const node = cluster.nodes.find((candidate) => candidate.port === port);
  node?.kill();
  unsubscribe();
  upload?.connection.client.destroy();
  officer.faultState.isFaultActive = false;

  return node ? replaceNode(context, node) : false;
}

/** Faults of one node or of its connections to the database. They run one at a time. */
export const NODE_FAULTS: Record<string, Fault<NodeProcess>> = {
  async nodeKilledBeforeCommit(context, node) {
    await node.sendCommand('killBeforeNextCommit');
    await replaceNode(context, node);
  },

  async nodeKilledAfterCommit(context, node) {
    await node.sendCommand('killAfterNextCommit');
    await replaceNode(context, node);
  },

  nodeKilledMidUpload: killNodeMidUpload,
  databaseCut: (context, node) => interruptDatabase(context, node, 'closed'),
  databaseSilent: (context, node) => interruptDatabase(context, node, 'silent'),
  databaseCommitReplyDropped: (_context, node) => node.sendCommand('dropNextCommitReply'),

  async listenConnectionCut({ run, durationMs }, node) {
    await node.sendCommand('setListenerBlocked', true);
    await run.sleep(durationMs);
    await node.sendCommand('setListenerBlocked', false);
  },

  nodeClockSkew: (context, node) =>
    skewClock(context, (skewMs) => context.cluster.setNodeClockSkew(node, skewMs)),
};
