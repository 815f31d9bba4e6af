from pathlib import Path

LEARNER_PROMPT_PATH = Path(__file__).parent / "prompts" / "learner.md"
TUTOR_MESSAGE_PROMPT_PATH = Path(__file__).parent / "prompts" / "tutor_message.md"


def read_instructions(*prompt_paths: Path) -> str:
    """Return a task's system message: its own prompt files, then the rules of every task."""
    paths = [*prompt_paths, LEARNER_PROMPT_PATH]
    return "\n".join(path.read_text(encoding="utf-8") for path in paths)
