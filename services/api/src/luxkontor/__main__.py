from luxkontor.cli import cli

cli(prog_name="python -m luxkontor")
