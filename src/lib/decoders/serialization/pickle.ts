import type { ByteString } from '../../bytes/byteString';
import type { Task } from '../../task';
import { ByteCursor } from '../ByteCursor';
import { checkName, throwTooLarge } from '../DecodeError';
import { MAX_NODE_COUNT, STEP_BYTE_COUNT } from '../limits';
import { linkReferences } from '../tree/linkReferences';
import {
  addPairs,
  createList,
  createLiteral,
  createMap,
  isMap,
  type ValueNode,
} from '../tree/ValueNode';
import { readPickleScalar } from './pickleScalars';
import {
  appendItems,
  applyState,
  createCall,
  createInstance,
} from './pythonObjects';

const STOP = '.';
const MAX_PROTOCOL = 5;

/**
 * Runs the opcodes of Lib/pickletools.py, protocols 0 to 5, on nodes. It
 * imports and calls nothing: a call becomes a node that describes it.
 */
class PickleMachine {
  private readonly stack: ValueNode[] = [];
  private readonly marks: number[] = [];
  private readonly memo = new Map<number, ValueNode>();
  /** Counts the nodes that were pushed or copied. */
  private nodeCount = 0;

  constructor(private readonly cursor: ByteCursor) {}

  /** Returns the result at `STOP`, or undefined after `STEP_BYTE_COUNT` bytes. */
  runStep(): ValueNode | undefined {
    const { cursor } = this;
    const endOffset = cursor.offset + STEP_BYTE_COUNT;
    while (cursor.offset < endOffset) {
      const opcode = cursor.readCharacter();
      if (opcode === STOP) return this.pop();
      if (this.runStackOpcode(opcode)) continue;
      this.stack.push(
        readPickleScalar(cursor, opcode) ?? this.runBuildOpcode(opcode),
      );
      this.countNodes(1);
    }
    return undefined;
  }

  /** Returns false unless `opcode` is about framing, the memo or the stack itself. */
  private runStackOpcode(opcode: string): boolean {
    const { cursor, memo } = this;
    switch (opcode) {
      case '\x94': // MEMOIZE
        memo.set(memo.size, this.peek());
        break;
      case 'p': // PUT
      case 'q': // BINPUT
      case 'r': // LONG_BINPUT
        memo.set(this.readMemoIndex('pqr'.indexOf(opcode)), this.peek());
        break;
      case '(': // MARK
        this.marks.push(this.stack.length);
        break;
      case '0': // POP
        if (this.marks.at(-1) === this.stack.length) this.marks.pop();
        else this.pop();
        break;
      case '1': // POP_MARK
        this.popToMark();
        break;
      case '\x80': // PROTO
        if (cursor.readByte() > MAX_PROTOCOL) cursor.throwUnsupportedTag();
        break;
      case '\x95': // FRAME
        cursor.skip(8);
        break;
      case '\x98': // READONLY_BUFFER
        break;
      default:
        return false;
    }
    return true;
  }

  /** Returns the node that replaces the operands of `opcode` on the stack. */
  private runBuildOpcode(opcode: string): ValueNode {
    const { cursor } = this;
    switch (opcode) {
      case 'g': // GET
      case 'h': // BINGET
      case 'j': // LONG_BINGET
        return (
          this.memo.get(this.readMemoIndex('ghj'.indexOf(opcode))) ??
          cursor.throwCorrupt('A memo reference has no target')
        );
      case '}': // EMPTY_DICT
        return createMap();
      case ']': // EMPTY_LIST
        return createList();
      case ')': // EMPTY_TUPLE
        return createList('tuple');
      case '\x8f': // EMPTY_SET
        return createList('set');
      case 'l': // LIST
        return createList(undefined, this.popToMark());
      case 't': // TUPLE
        return createList('tuple', this.popToMark());
      case '\x85': // TUPLE1
      case '\x86': // TUPLE2
      case '\x87': // TUPLE3
        return createList('tuple', this.popItems(opcode.charCodeAt(0) - 0x84));
      case '\x91': // FROZENSET
        return createList('frozenset', this.popToMark());
      case 'd': // DICT
        return this.setItems(this.popToMark(), createMap());
      case 's': // SETITEM
        return this.setItems(this.popItems(2), this.pop());
      case 'u': // SETITEMS
        return this.setItems(this.popToMark(), this.pop());
      case 'a': // APPEND
        return this.appendItems(this.popItems(1), this.pop());
      case 'e': // APPENDS
      case '\x90': // ADDITEMS
        return this.appendItems(this.popToMark(), this.pop());
      case '2': // DUP
        return this.peek();
      default:
        return this.runObjectOpcode(opcode);
    }
  }

  private runObjectOpcode(opcode: string): ValueNode {
    const { cursor } = this;
    switch (opcode) {
      case 'c': // GLOBAL
        return createLiteral(this.readGlobalName());
      case '\x93': {
        // STACK_GLOBAL
        const name = this.pop().text;
        return createLiteral(checkName(`${this.pop().text}.${name}`));
      }
      case 'R': {
        // REDUCE
        const callArguments = this.popCopiedItems();
        // A constructor may copy its first argument, which the memo can repeat.
        const { children = [], text = '' } = callArguments[0] ?? {};
        this.countNodes(children.length + text.length / 16);
        return createCall(this.pop(), callArguments);
      }
      case '\x81': {
        // NEWOBJ
        const callArguments = this.popCopiedItems();
        return createInstance(this.pop().text, callArguments);
      }
      case '\x92': {
        // NEWOBJ_EX
        const keywords = this.pop();
        const callArguments = [...this.popCopiedItems(), keywords];
        return createInstance(this.pop().text, callArguments);
      }
      case 'i': // INST
        return createInstance(this.readGlobalName(), this.popToMark());
      case 'o': {
        // OBJ
        const [type, ...callArguments] = this.popToMark();
        return createInstance(type?.text ?? '', callArguments);
      }
      case 'b': {
        // BUILD
        const state = this.pop();
        const object = this.pop();
        this.countNodes(applyState(object, state));
        return object;
      }
      case 'Q': // BINPERSID
        return createInstance('persistent ID', this.popItems(1));
      default:
        return cursor.throwUnsupportedTag();
    }
  }

  /** `form` is 0 for a line of text, 1 for one byte and 2 for four bytes. */
  private readMemoIndex(form: number): number {
    return form === 0
      ? Number(this.cursor.readUntil('\n'))
      : this.cursor.readUintLE(form === 1 ? 1 : 4);
  }

  private readGlobalName(): string {
    const moduleName = this.cursor.readUntil('\n');
    return checkName(`${moduleName}.${this.cursor.readUntil('\n')}`);
  }

  private setItems(items: ValueNode[], target: ValueNode): ValueNode {
    if (!isMap(target) || items.length % 2 !== 0) {
      this.cursor.throwCorrupt('Expected a dictionary and pairs of items');
    }
    return addPairs(target, items);
  }

  private appendItems(items: ValueNode[], target: ValueNode): ValueNode {
    if (!target.children) this.cursor.throwCorrupt('Expected a container');
    appendItems(target, items);
    return target;
  }

  private peek(): ValueNode {
    return (
      this.stack[this.stack.length - 1] ??
      this.cursor.throwCorrupt('The stack is empty')
    );
  }

  private pop(): ValueNode {
    return this.stack.pop() ?? this.cursor.throwCorrupt('The stack is empty');
  }

  private popItems(count: number): ValueNode[] {
    if (this.stack.length < count)
      this.cursor.throwCorrupt('The stack is empty');
    return this.stack.splice(-count);
  }

  private popToMark(): ValueNode[] {
    return this.stack.splice(
      this.marks.pop() ?? this.cursor.throwCorrupt('Expected a mark'),
    );
  }

  private popCopiedItems(): ValueNode[] {
    const items = this.pop().children ?? [];
    this.countNodes(items.length);
    return [...items];
  }

  private countNodes(count: number): void {
    this.nodeCount += count;
    // A key is a node here, and a container is pushed again after each addition.
    if (this.nodeCount > 3 * MAX_NODE_COUNT) {
      throwTooLarge('value count', MAX_NODE_COUNT);
    }
  }
}

export function* readPickle(bytes: ByteString): Task<ValueNode> {
  const cursor = new ByteCursor(bytes);
  const machine = new PickleMachine(cursor);
  let root = machine.runStep();
  for (; !root; root = machine.runStep()) yield;
  cursor.expectEnd();
  return yield* linkReferences(root);
}
